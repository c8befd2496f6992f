-- Turns OpenStreetMap tags into the part of the OpenMapTiles schema that Sentier's style draws.
-- Unlike the stock schema, it keeps paths and huts from zoom 12, where a walker first looks for them, and gives each
-- path its `sac_scale` as a number from 1 to 6.

node_keys = { "place", "natural", "tourism", "amenity", "historic", "railway", "mountain_pass", "information" }

-- tilemaker 2 passes an object with methods, as in `way:Find(key)`. tilemaker 3 passes nothing, and has global functions
-- of the same names. This stands in for the object there.
local CURRENT_OBJECT = {}
for _, name in ipairs({
  "Find", "Holds", "IsClosed", "Area", "Layer", "LayerAsCentroid", "Attribute", "AttributeNumeric", "MinZoom",
}) do
  CURRENT_OBJECT[name] = function(_, ...) return _G[name](...) end
end

local PLACE_ZOOMS = {
  city = 4, town = 7, village = 9, suburb = 12, hamlet = 12,
  neighbourhood = 14, locality = 14, isolated_dwelling = 14,
}

local LANDMARK_ZOOMS = {
  tourism = { alpine_hut = 12, wilderness_hut = 12, viewpoint = 14, camp_site = 14 },
  amenity = { shelter = 13, drinking_water = 13, water_point = 13, fountain = 13, parking = 13 },
  historic = { ruins = 14 },
  natural = { spring = 13 },
  railway = { station = 14, halt = 14 },
  information = { guidepost = 14 },
}
local LANDMARK_KEYS = { "tourism", "amenity", "historic", "natural", "railway", "information" }
local WATER_SOURCES = { drinking_water = true, water_point = true, fountain = true, spring = true }

local SAC_GRADES = {
  strolling = 1, hiking = 1, mountain_hiking = 2, demanding_mountain_hiking = 3,
  alpine_hiking = 4, demanding_alpine_hiking = 5, difficult_alpine_hiking = 6,
}

local FORBIDDEN = { no = true, private = true }

-- Each kind of way, with its class and its first zoom.
local WAYS = {
  highway = {
    motorway = { "motorway", 4 }, trunk = { "trunk", 6 }, primary = { "primary", 8 },
    secondary = { "secondary", 9 }, tertiary = { "tertiary", 10 },
    motorway_link = { "motorway", 12 }, trunk_link = { "trunk", 12 }, primary_link = { "primary", 12 },
    secondary_link = { "secondary", 12 }, tertiary_link = { "tertiary", 12 },
    unclassified = { "minor", 11 }, residential = { "minor", 12 }, living_street = { "minor", 13 },
    road = { "minor", 12 }, pedestrian = { "minor", 13 }, service = { "service", 14 },
    track = { "track", 12 }, cycleway = { "track", 12 },
    path = { "path", 12 }, bridleway = { "path", 12 }, footway = { "path", 13 }, steps = { "path", 13 },
    via_ferrata = { "path", 12 },
  },
  railway = { rail = { "rail", 9 }, narrow_gauge = { "rail", 11 }, funicular = { "rail", 12 } },
  aerialway = { cable_car = { "aerialway", 12 }, gondola = { "aerialway", 12 }, chair_lift = { "aerialway", 13 } },
}

local WATERWAY_ZOOMS = { river = 8, canal = 10, stream = 12 }

local COVERS = {
  natural = {
    wood = "wood", grassland = "grass", heath = "grass", scrub = "grass", wetland = "wetland",
    sand = "sand", beach = "sand", bare_rock = "rock", scree = "rock", glacier = "ice",
  },
  landuse = {
    forest = "wood", meadow = "grass", grass = "grass",
    farmland = "farmland", orchard = "farmland", vineyard = "farmland",
  },
  leisure = { park = "grass" },
}

local BUILT_UP = { residential = true, commercial = true, industrial = true, retail = true, cemetery = true }

-- The entry of a table such as COVERS for an object's tags, and the tag's value.
local function look_up(object, entries, keys)
  for _, key in ipairs(keys) do
    local value = object:Find(key)
    if entries[key][value] then return entries[key][value], value end
  end
end

local function add_name(object)
  if object:Holds("name") then object:Attribute("name:latin", object:Find("name")) end
end

local function write(object, layer, is_area, class, zoom)
  object:Layer(layer, is_area)
  object:Attribute("class", class)
  object:MinZoom(zoom)
end

-- The first zoom at which an area is about four pixels across.
local function zoom_for_area(way)
  local zoom, smallest_m2 = 14, 200
  local area_m2 = way:Area()
  while zoom > 6 and area_m2 > smallest_m2 * 4 do
    zoom, smallest_m2 = zoom - 1, smallest_m2 * 4
  end
  return zoom
end

-- Water is drinkable only where the map says so. A fountain that is not is an ornament.
local function water_kind(object, kind)
  local stated = object:Find("drinking_water")
  if stated == "yes" or (stated ~= "no" and (kind == "drinking_water" or kind == "water_point")) then
    return "drinking_water"
  end
  return kind == "spring" and "spring" or nil
end

local function write_landmark(object, is_node)
  local zoom, kind = look_up(object, LANDMARK_ZOOMS, LANDMARK_KEYS)
  if WATER_SOURCES[kind] then kind = water_kind(object, kind) end
  local access = object:Find("access")
  if not kind or FORBIDDEN[access] or object:Find("shelter_type") == "public_transport" then return end
  if kind == "parking" and access == "customers" then return end
  if is_node then object:Layer("poi", false) else object:LayerAsCentroid("poi") end
  object:Attribute("subclass", kind)
  object:MinZoom(zoom)
  add_name(object)
end

function node_function(node)
  node = node or CURRENT_OBJECT
  local place, natural = node:Find("place"), node:Find("natural")
  local is_summit = natural == "peak" or natural == "volcano"
  if PLACE_ZOOMS[place] then
    write(node, "place", false, place, PLACE_ZOOMS[place])
    add_name(node)
  end
  if is_summit or natural == "saddle" or node:Find("mountain_pass") == "yes" then
    write(node, "mountain_peak", false, is_summit and natural or "saddle", is_summit and 10 or 12)
    add_name(node)
    local height_m = tonumber(node:Find("ele"))
    if height_m then node:AttributeNumeric("ele", math.floor(height_m + 0.5)) end
  end
  write_landmark(node, true)
end

local function write_line(way, layer, class, zoom)
  write(way, layer, false, class, zoom)
  if way:Holds("tunnel") and way:Find("tunnel") ~= "no" then way:Attribute("brunnel", "tunnel") end
end

-- Some via ferratas are mapped as steps, and only their name tells.
local function is_via_ferrata(way)
  local highway = way:Find("highway")
  return highway == "via_ferrata" or way:Holds("via_ferrata_scale")
    or (highway == "steps" and way:Find("name"):lower():find("via ferra", 1, true) ~= nil)
end

local function write_way(way, class, zoom)
  local is_ferrata, grade = is_via_ferrata(way), SAC_GRADES[way:Find("sac_scale")]
  -- A graded footway is a mountain path, not a town's.
  write_line(way, "transportation", is_ferrata and "path" or class, (is_ferrata or grade) and math.min(12, zoom) or zoom)
  if is_ferrata then way:Attribute("subclass", "via_ferrata") end
  if grade then way:AttributeNumeric("sac_scale", grade) end
  local access = way:Holds("foot") and way:Find("foot") or way:Find("access")
  local is_for_walkers = class == "path" or way:Find("highway") == "track"
  if is_for_walkers and FORBIDDEN[access] then way:Attribute("access", "no") end
  if way:Holds("name") then
    write(way, "transportation_name", false, class, 14)
    add_name(way)
  end
end

local function write_area(way)
  local cover = look_up(way, COVERS, { "natural", "landuse", "leisure" })
  local landuse = way:Find("landuse")
  if way:Find("natural") == "water" or landuse == "reservoir" then
    local zoom = zoom_for_area(way)
    write(way, "water", true, "lake", zoom)
    if way:Holds("name") and way:Find("water") ~= "river" then
      way:LayerAsCentroid("water_name")
      way:Attribute("class", "lake")
      way:MinZoom(math.min(14, zoom + 2))
      add_name(way)
    end
  elseif cover then
    write(way, "landcover", true, cover, zoom_for_area(way))
  elseif BUILT_UP[landuse] then
    write(way, "landuse", true, landuse, zoom_for_area(way))
  end
  if way:Holds("building") and way:Find("building") ~= "no" then way:Layer("building", true) end
  write_landmark(way, false)
end

function way_function(way)
  way = way or CURRENT_OBJECT
  local kind = look_up(way, WAYS, { "highway", "railway", "aerialway" })
  local is_pavement = way:Find("footway") == "sidewalk" or way:Find("footway") == "crossing"
  if kind and not is_pavement and way:Find("area") ~= "yes" then write_way(way, kind[1], kind[2]) end

  if way:Find("natural") == "cliff" then write(way, "mountain_peak", false, "cliff", 13) end

  local waterway = way:Find("waterway")
  if WATERWAY_ZOOMS[waterway] then
    write_line(way, "waterway", waterway, WATERWAY_ZOOMS[waterway])
    if way:Find("intermittent") == "yes" then way:AttributeNumeric("intermittent", 1) end
    add_name(way)
  end

  if way:Find("boundary") == "administrative" and way:Find("admin_level") == "2" and way:Find("maritime") ~= "yes" then
    way:Layer("boundary", false)
    way:AttributeNumeric("admin_level", 2)
  end

  if way:IsClosed() then write_area(way) end
end
