/** Firebase keeps a project whose name begins with "demo-" away from its real services. */
export const PROJECT_ID = 'demo-tonequilt';

export const HOST = '127.0.0.1';

export const urlOf = (port: number, host = HOST) => `http://${host}:${port}`;
