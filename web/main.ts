import { firebase } from '../deployment.json';
import { launch } from './launch';

const connect = async () => (await import('./firebase')).connect(firebase);

launch(firebase.projectId ? { connect } : {});
