import { launch } from '../../web/launch';

launch({});
