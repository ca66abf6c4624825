import { Router } from 'express';

export const mediaRoutes = () => Router();
