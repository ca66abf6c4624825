export interface AiParts {}
