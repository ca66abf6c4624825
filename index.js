import { firebase, webOrigin } from './deployment.json';
import { launch } from './phone/launch';

const connect = async () =>
  (await import('./phone/firebase')).connect(firebase);

launch(firebase.projectId ? { connect, webOrigin } : {});
