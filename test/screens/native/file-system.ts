export const disk = new Map();

export const Paths = { document: 'file:///documents' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }
  text = async () => disk.get(this.uri).toString();
  arrayBuffer = async () => Uint8Array.from(disk.get(this.uri)).buffer;
  write = (text) => void disk.set(this.uri, text);
  delete = () => void disk.delete(this.uri);
}

export class Directory extends Entry {
  create() {}
  list = () => [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
}
