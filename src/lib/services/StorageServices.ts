import type { SqlConnection } from './SqlConnection';

export interface StorageServices {
  openConnection(fileName: string): Promise<SqlConnection>;
}
