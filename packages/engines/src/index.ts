const unavailable = (): Promise<never> => Promise.reject(new Error('The engines are not built yet.'));

const engines = {
  faceEngine: { name: 'none', warmUp: unavailable, embed: unavailable, liveness: unavailable },
  ocrEngine: { read: unavailable },
};

export const createEngines = (): typeof engines => engines;
