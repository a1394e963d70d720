import { type StackAddress, type StackOptions, startStack } from './stack';
export type BackendAddress = StackAddress;
export const startBackend = (options: StackOptions) => startStack(options);
