export * from './describePath';
