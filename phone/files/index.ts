import type { Files } from '../../services/files';

export const files: Files = {};
