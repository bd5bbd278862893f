-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS cube;

-- The functions have SQL-standard bodies. Their names resolve at creation, so a dump restores
-- whatever the search_path.

-- Lower-case words without accents or punctuation. Applied to stored text and to search text.
CREATE FUNCTION split_words(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(
  regexp_split_to_array(lower(unaccent('unaccent'::regdictionary, input)), '[^[:alnum:]]+'),
  ''
);

-- The words that find a stored text: "d'oliva" is found by "d", "oliva" and "doliva".
CREATE FUNCTION list_search_words(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT DISTINCT unnest(
    split_words(input || ' ' || regexp_replace(input, '[^[:alnum:] \u00c0-\u024f]', '', 'g'))
  )
);

-- GIN keys: every prefix of every word, and every whole word followed by '.', each after key_prefix.
-- The high cost keeps the planner on the expression indexes.
CREATE FUNCTION list_search_keys(key_prefix text, words text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
RETURN ARRAY(
  SELECT key_prefix || left(word || '.', generate_series(1, length(word) + 1))
  FROM unnest(words) AS word
);

-- Cartesian position in meters. The <-> distance of two positions is the chord, which orders as the
-- great-circle distance does and is 3 cm shorter at 30 km.
CREATE FUNCTION compute_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371000 * cosd(lat) * cosd(lng),
  6371000 * cosd(lat) * sind(lng),
  6371000 * sind(lat)
]);
