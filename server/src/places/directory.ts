import { setTimeout as sleep } from 'node:timers/promises';
import type { SuggestedPlace } from '@sentier/core/api/places';
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import type { Db } from '../db/tables';
import type { NamedFeature } from '../maps/namedFeatures';
import type { Region } from '../maps/region';
import { readBundledTable, type BundledTable } from './bundledTable';
import { Gazetteer } from './gazetteer';
import { locatePlaces } from './locate';
import { readPostalTable, type PostalTable } from './postalTable';
import { SEARCHED_FEATURES, withRegionPlaces, type RegionPlaces } from './regionPlaces';

/** A valley's map is read within this, and so is in the first answer. A large one takes minutes, and joins later. */
const FIRST_SCAN_WAIT_MS = 3_000;

export interface NearestCommune {
  name: string;
  department: string;
  departmentCode: string;
  /** To its centre, or to that of one of its villages. */
  awayM: number;
}

interface Tables {
  settlements: RegionPlaces['settlements'];
  departments: BundledTable['departments'];
  gazetteer(): Promise<Gazetteer>;
}

/** Every place that the server knows: the bundled table, La Poste's and the region's map. Built on first use. */
export class PlaceDirectory {
  private postal: { edition: number; table: PostalTable } | undefined;
  private mapEdition: string | undefined;
  private features: NamedFeature[] = [];
  private scan: Promise<void> | undefined;
  private tables: Promise<Tables> | undefined;
  private isClosed = false;
  private readonly readEdition;

  constructor(
    private readonly db: Db,
    private readonly region: Region,
    private readonly report: (line: string) => void,
  ) {
    this.readEdition = db.selectFrom('postalTable').select('edition').compile();
  }

  /** Follows `sentier places` and, once in use, the region's map. */
  async catchUp(): Promise<void> {
    if (this.scan) void this.followMap();
    const [{ edition }] = (await this.db.executeQuery(this.readEdition)).rows;
    if (edition === this.postal?.edition) return;
    this.postal = { edition, table: await readPostalTable(this.db) };
    this.tables = undefined;
  }

  async suggest(text: string, near: Position | null): Promise<SuggestedPlace[]> {
    return (await (await this.current()).gazetteer()).suggest(text, near);
  }

  /** Null in the sample valley, which is made up. */
  async nearestCommune(position: Position): Promise<NearestCommune | null> {
    return this.region.isSample ? null : this.nearestRealCommune(position);
  }

  /** For a position that is known to be real, whatever the region. */
  async nearestRealCommune(position: Position): Promise<NearestCommune> {
    const { settlements, departments } = await this.current();
    const [nearest] = settlements.nearest(position);
    const departmentCode = nearest.departmentCode!;
    return {
      name: nearest.commune ?? nearest.name,
      department: departments[departmentCode],
      departmentCode,
      awayM: Math.round(metresBetween(position, nearest)),
    };
  }

  close(): void {
    this.isClosed = true;
  }

  private async current(): Promise<Tables> {
    if (!this.postal) await this.catchUp();
    await (this.scan ??= Promise.race([
      this.followMap(),
      sleep(FIRST_SCAN_WAIT_MS, undefined, { ref: false }),
    ]));
    return (this.tables ??= this.build());
  }

  private async build(): Promise<Tables> {
    const bundled = readBundledTable();
    const { departments } = bundled;
    const known = await locatePlaces(bundled, this.postal!.table);
    const { places, settlements } = await withRegionPlaces(known, this.features, this.region.isSample);
    let gazetteer: Promise<Gazetteer> | undefined;
    return {
      settlements,
      departments,
      gazetteer: () => (gazetteer ??= Gazetteer.build(places, departments)),
    };
  }

  /** Reads the map's names if it has changed. The tables in use serve until the new ones are whole. */
  private async followMap(): Promise<void> {
    // A damaged map is reported where its tiles are served.
    const edition = (await this.region.map().catch(() => null))?.files.edition;
    if (edition === undefined || edition === this.mapEdition) return;
    this.mapEdition = edition;
    try {
      const features = await this.region.namedFeatures(SEARCHED_FEATURES);
      if (edition !== this.mapEdition) return;
      this.features = features;
      const replaced = this.tables;
      if (!replaced) return;
      const rebuilt = await this.build();
      await rebuilt.gazetteer();
      this.tables = this.tables === replaced ? Promise.resolve(rebuilt) : undefined;
    } catch (error) {
      if (!this.isClosed) this.report(`Place search does without the map's names: ${String(error)}`);
    }
  }
}
