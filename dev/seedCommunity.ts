import type { Admin } from './admin';

export async function seedCommunity(_admin: Admin) {}
