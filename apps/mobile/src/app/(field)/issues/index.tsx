// The list of issues.
export { IssueList as default } from '@/components/issues/IssueList';
