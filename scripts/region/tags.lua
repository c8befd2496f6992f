-- Turns OpenStreetMap tags into the part of the OpenMapTiles schema that Sentier's style draws. For tilemaker 2.
-- Unlike the stock schema, it keeps paths from zoom 12, where a walker first looks for them.

node_keys = { "place", "natural", "tourism", "amenity", "historic", "railway", "mountain_pass" }

local PLACE_ZOOMS = {
  city = 4, town = 7, village = 9, suburb = 12, hamlet = 12,
  neighbourhood = 14, locality = 14, isolated_dwelling = 14,
}

local LANDMARK_ZOOMS = {
  tourism = { alpine_hut = 12, wilderness_hut = 12, viewpoint = 14, camp_site = 14 },
  amenity = { shelter = 14 },
  historic = { ruins = 14 },
  natural = { spring = 14 },
  railway = { station = 14, halt = 14 },
}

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

local function write_landmark(object, is_node)
  local zoom, kind = look_up(object, LANDMARK_ZOOMS, { "tourism", "amenity", "historic", "natural", "railway" })
  if not zoom or not object:Holds("name") then return end
  if is_node then object:Layer("poi", false) else object:LayerAsCentroid("poi") end
  object:Attribute("subclass", kind)
  object:MinZoom(zoom)
  add_name(object)
end

function node_function(node)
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

local function write_area(way)
  local cover = look_up(way, COVERS, { "natural", "landuse", "leisure" })
  local landuse = way:Find("landuse")
  if way:Find("natural") == "water" or landuse == "reservoir" then
    local zoom = zoom_for_area(way)
    write(way, "water", true, "lake", zoom)
    if way:Holds("name") and way:Find("water") ~= "river" then
      way:LayerAsCentroid("water_name")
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
  local kind = look_up(way, WAYS, { "highway", "railway", "aerialway" })
  local is_pavement = way:Find("footway") == "sidewalk" or way:Find("footway") == "crossing"
  if kind and not is_pavement and way:Find("area") ~= "yes" then
    write_line(way, "transportation", kind[1], kind[2])
    if way:Holds("name") then
      write(way, "transportation_name", false, kind[1], 14)
      add_name(way)
    end
  end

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
