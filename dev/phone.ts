import { launch } from '../phone/launch';

launch({});
