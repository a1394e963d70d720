export const readFile = async (uri: string) => (await fetch(uri)).arrayBuffer();
