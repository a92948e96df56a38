export type ReferenceServices = object;
