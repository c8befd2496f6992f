-- Turns OpenStreetMap tags into the attributes of Valhalla's graph, in place of Valhalla's own profile.
--
-- Its own drops every way that nobody may use, so a route on one could not be matched. Here each way is open to
-- cars, which Sentier never routes, and matching ignores access. Walkers and bikes get France's default access.

-- road_class, use (Valhalla's numbers), and whether walkers and bikes may use it where no tag says.
local function kind(roadClass, use, foot, bike)
  return { roadClass = roadClass, use = use, foot = foot, bike = bike }
end
local HIGHWAYS = {
  trunk = kind(1, 0, false, false),
  primary = kind(2, 0, true, true),
  secondary = kind(3, 0, true, true),
  tertiary = kind(4, 0, true, true),
  unclassified = kind(5, 0, true, true),
  residential = kind(6, 0, true, true),
  road = kind(7, 0, true, true),
  busway = kind(7, 0, false, false),
  track = kind(7, 3, true, true),
  living_street = kind(7, 10, true, true),
  service = kind(7, 11, true, true),
  cycleway = kind(7, 20, false, true),
  footway = kind(7, 25, true, false),
  corridor = kind(7, 25, true, false),
  platform = kind(7, 25, true, false),
  elevator = kind(7, 25, true, false),
  construction = kind(7, 25, false, false),
  steps = kind(7, 26, true, true),
  path = kind(7, 27, true, true),
  ladder = kind(7, 27, true, false),
  via_ferrata = kind(7, 27, true, false),
  pedestrian = kind(7, 28, true, false),
  bridleway = kind(7, 29, false, false),
}
local SERVICE_USES = { driveway = 4, alley = 5, parking_aisle = 6, emergency_access = 7, ["drive-through"] = 8 }
local FOOTWAY_USES = { sidewalk = 24, crossing = 32 }
-- By road class. Valhalla keeps bikes off fast roads.
local SPEEDS_KMH = { 90, 75, 60, 50, 40, 35, 25 }
local FORBIDDEN = {
  no = true, private = true, military = true, agricultural = true, emergency = true, psv = true, use_sidepath = true,
}
local SIDEWALKS = { yes = true, both = true, left = true, right = true }
local CYCLE_LANES = { shared_lane = 1, share_busway = 1, lane = 2, opposite_lane = 2, track = 3, opposite_track = 3 }
local WALLS = { fence = true, wall = true, debris = true }
local BIKE_NETWORKS = { ncn = 1, rcn = 2, lcn = 4 }
local ACCESS_BITS = { car = 1, foot = 2, bike = 4 }

local function isSet(value) return value ~= nil and value ~= "no" end

-- The mode's own tag decides, then the general one, which can only forbid.
local function allows(own, general, byDefault)
  if own then return not FORBIDDEN[own] end
  return byDefault and not FORBIDDEN[general or ""]
end

function ways_proc(tags)
  local name, links = (tags.highway or ""):gsub("_link$", "")
  local highway = HIGHWAYS[name]
  if not highway or (tags.area == "yes" and name ~= "pedestrian") then return 1, {}, 0, 0 end

  local cycleway = tags.cycleway or tags["cycleway:both"] or tags["cycleway:right"] or tags["cycleway:left"] or ""
  local lane = CYCLE_LANES[cycleway] or (name == "cycleway" and 3) or (name == "path" and 1) or 0
  local isExpressway = tags.motorroad == "yes"
  local foot = allows(tags.foot, tags.access, SIDEWALKS[tags.sidewalk or ""] or (highway.foot and not isExpressway))
  local bike = allows(tags.bicycle, tags.vehicle or tags.access, (lane > 1 or highway.bike) and not isExpressway)
  -- Valhalla limits the grade for walkers only, and would carry a bike up a rock face.
  bike = bike and not (tags.sac_scale or ""):find("alpine")
  local isRoundabout = tags.junction == "roundabout" or tags.junction == "circular"
  local oneway = tags["oneway:bicycle"] or (cycleway:find("^opposite") and "no") or tags.oneway
    or (isRoundabout and "yes")

  return 0, {
    road_class = highway.roadClass,
    use = SERVICE_USES[tags.service or ""] or FOOTWAY_USES[tags.footway or ""] or highway.use,
    default_speed = SPEEDS_KMH[highway.roadClass],
    link = tostring(links > 0),
    roundabout = tostring(isRoundabout),
    auto_forward = "true",
    auto_backward = "true",
    pedestrian_forward = tostring(foot),
    pedestrian_backward = tostring(foot),
    bike_forward = tostring(bike and oneway ~= "-1"),
    bike_backward = tostring(bike and oneway ~= "yes"),
    cycle_lane_right = lane,
    cycle_lane_left = lane,
    tunnel = tostring(isSet(tags.tunnel)),
    bridge = tostring(isSet(tags.bridge)),
    bicycle = tags.bicycle,
    surface = tags.surface,
    tracktype = tags.tracktype,
    sac_scale = tags.sac_scale,
  }, 0, 0
end

function nodes_proc(tags)
  local isOpen = not WALLS[tags.barrier or ""]
  local foot = not tags.barrier or allows(tags.foot, tags.access, isOpen)
  local bike = not tags.barrier or allows(tags.bicycle, tags.access, isOpen)
  local mask = ACCESS_BITS.car + (foot and ACCESS_BITS.foot or 0) + (bike and ACCESS_BITS.bike or 0)
  -- Access counts only at a node of the graph, which a gate is.
  return 0, { access_mask = mask, gate = tostring(not (foot and bike)) }
end

function rels_proc(tags)
  if tags.type ~= "route" or tags.route ~= "bicycle" then return 1, {} end
  local mask = BIKE_NETWORKS[tags.network or ""] or 0
  return 0, { type = "route", route = "bicycle", network = tags.network, bike_network_mask = mask }
end
