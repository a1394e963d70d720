// A browser has no secure store.
export { storage as vault } from './storage';
