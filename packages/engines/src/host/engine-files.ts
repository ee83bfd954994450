/** An engine's files: the name that it asks for each by, and the file's path under `node_modules`. */
export type EngineFiles = Record<string, string>;

/** A file's whole address. On phones it is a `data:` address, so it has no folder and no extension. */
export type LocateFile<Files extends EngineFiles = EngineFiles> = (name: keyof Files & string) => string;
