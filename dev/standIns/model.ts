import { Router } from 'express';

export const modelRoutes = () => Router();
