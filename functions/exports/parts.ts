export interface ExportParts {}
