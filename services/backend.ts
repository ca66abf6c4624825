export interface Backend {}
