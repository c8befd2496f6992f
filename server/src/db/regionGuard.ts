import type { Config } from '../config';
import { packageFile } from '../packageFile';
import type { Db } from './tables';

/** Records a real region, and refuses to fall back on the sample once there has been one. */
export async function guardRegion(db: Db, { REGION_DIR }: Config): Promise<void> {
  const sample = packageFile('sample');
  const { folder } = await db.selectFrom('lastRegion').select('folder').executeTakeFirstOrThrow();
  if (REGION_DIR) {
    if (REGION_DIR !== sample && REGION_DIR !== folder)
      await db.updateTable('lastRegion').set({ folder: REGION_DIR }).execute();
  } else if (folder !== null) {
    throw new Error(
      `This database belongs to a real region, and REGION_DIR is not set. Set REGION_DIR to ${folder || "that region's folder"}. ` +
        `To try the sample valley, use another DATA_DIR or database, or set REGION_DIR=${sample}.`,
    );
  }
}
