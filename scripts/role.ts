// Makes an account a moderator, or a member again. It needs the project's admin credentials.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { users } from '../functions/store';
import { userSchema } from '../model/user';

async function setRole([email, wanted]: string[]) {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  const role = userSchema.shape.role.safeParse(wanted).data;
  if (!projectId || !role) {
    throw new Error(
      'Usage: GOOGLE_CLOUD_PROJECT=<id> npx tsx scripts/role.ts <email> moderator|member',
    );
  }
  const app = initializeApp({ projectId });
  const { uid } = await getAuth(app).getUserByEmail(email);
  const record = users(getFirestore(app)).doc(uid);
  // Anyone can open an account under an address that is not theirs.
  if (role === 'moderator' && !(await record.get()).data()?.emailProved) {
    throw new Error(`${email} must first confirm the address, in Settings.`);
  }
  await record.update({ role });
  console.log(`${email} is now a ${role}.`);
}

setRole(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
