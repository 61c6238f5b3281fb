const PAGE_BYTES = 65536;

/** A new instance of a module that `npm run build:kernel` has assembled. */
export function instantiate<Exports>({ base64 }: { readonly base64: string }): Exports {
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  return new WebAssembly.Instance(new WebAssembly.Module(bytes)).exports as Exports;
}

/** Growing empties every array that looks at the memory. */
export function growTo(memory: WebAssembly.Memory, bytes: number): void {
  const lacking = bytes - memory.buffer.byteLength;
  if (lacking > 0) memory.grow(Math.ceil(lacking / PAGE_BYTES));
}
