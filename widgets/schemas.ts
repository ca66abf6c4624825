import * as z from 'zod/mini';
import { isScale } from '../theory/scales';
import { wholeNumber } from './fields';

export const noteSchema = z.string().check(z.regex(/^[A-G][#b]?$/));

const scaleSchema = z.string().check(z.maxLength(40), z.refine(isScale));

export const keySchema = z.object({ root: noteSchema, scale: scaleSchema });

export const instrumentSchema = z.enum(['guitar', 'piano']);

/** In beats a minute. */
export const TEMPO_RANGE = { min: 30, max: 240 };

export const tempoSchema = wholeNumber(TEMPO_RANGE);
