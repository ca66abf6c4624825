import { useWindowDimensions } from 'react-native';

/** From this width on, tabs are a side rail and dashboards show their twelve columns. */
const WIDE = 720;

export const useWide = () => useWindowDimensions().width >= WIDE;
