/** The other copies of the app that share this device's store, as browser tabs do. */
export interface Tabs {}
