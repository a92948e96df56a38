export type ImageExportServices = object;
