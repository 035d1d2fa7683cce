// The records that one of Overview's figures counted.
export { FigureScreen as default } from '@/components/overview/FigureScreen';
