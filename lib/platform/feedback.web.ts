// A browser reads the confirmation's own alert role aloud, and has no haptics to speak of.
export function giveFeedback() {}
