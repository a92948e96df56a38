import { backupDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export async function copyDatabase(
  openConnection: (fileName: string) => Promise<SQLiteDatabase>,
  sourceFileName: string,
  destinationFileName: string,
): Promise<void> {
  const sourceDatabase = await openConnection(sourceFileName);
  try {
    const destDatabase = await openConnection(destinationFileName);
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await destDatabase.closeAsync();
    }
  } finally {
    await sourceDatabase.closeAsync();
  }
}
