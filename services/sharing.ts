export interface Sharing {}
