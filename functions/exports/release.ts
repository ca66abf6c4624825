import { getFirestore } from 'firebase-admin/firestore';
import { projectID } from 'firebase-functions/params';
import { firestoreMedia } from './firestoreMedia';
import type { ExportParts } from './parts';

export const exportParts = (): ExportParts => ({
  media: firestoreMedia(
    getFirestore(),
    `https://us-central1-${projectID.value()}.cloudfunctions.net/download`,
  ),
});
