// Written by scripts/mapIcons.ts.
import type { MapIcon } from '@sentier/core/map/style/icons';

export const ICON_ASSETS: Record<MapIcon, number> = {
  summit: require('./map_summit.png'),
  pass: require('./map_pass.png'),
  hut: require('./map_hut.png'),
  shelter: require('./map_shelter.png'),
  drinking_water: require('./map_drinking_water.png'),
  spring: require('./map_spring.png'),
  parking: require('./map_parking.png'),
  guidepost: require('./map_guidepost.png'),
  viewpoint: require('./map_viewpoint.png'),
  camp_site: require('./map_camp_site.png'),
  spot: require('./map_spot.png'),
  hazard: require('./map_hazard.png'),
  facing: require('./map_facing.png'),
};
