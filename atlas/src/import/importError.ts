/** A fault in the extract, worded for the operator. */
export class ImportError extends Error {}
