// Something that the operator can put right. Its message is the one line that they are shown.

export class OperatorError extends Error {}
