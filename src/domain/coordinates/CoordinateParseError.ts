const USER_MESSAGES = {
  empty: 'Type or paste a position.',
  tooLong: 'That is too much text. Paste only the position.',
  unknownFormat:
    'This is not a position that Backbearing can read. Use latitude and longitude, MGRS, UTM or a Plus Code.',
  webLink: 'This link cannot be read offline. Paste the coordinates instead.',
  conflictingPositions:
    'This text holds positions that disagree. Paste only one.',
  missingAxis: 'Give both latitude and longitude, latitude first.',
  ambiguousAxes:
    'It is not clear where the latitude ends. Add N or S after it, and E or W after the longitude.',
  ambiguousComma:
    'A comma here could be a decimal mark or a separator. Use points for decimals, as in 51.5, 7.0.',
  ambiguousDash:
    'The dash could be a minus sign or a separator. Put a comma after the latitude.',
  ambiguousLeadingDash:
    'The first dash could be a minus sign or punctuation. Remove it for north. For south, start with a minus sign, as in -33.85.',
  letterInNumber: 'A number has a letter in it. Check every character.',
  swappedAxes:
    'Latitude and longitude look swapped. Put the latitude first, or add N or S and E or W.',
  missingSign:
    'A minus sign looks missing, because this is far from you. Add N or S after the latitude, and E or W after the longitude.',
  invalidHemispheres:
    'Give the latitude N or S and the longitude E or W, both before or both after the numbers.',
  signWithHemisphere: 'Use a minus sign or a hemisphere letter, not both.',
  invalidAngle:
    'Give degrees, then minutes, then seconds. Only the last of them can have decimals.',
  minutesOutOfRange: 'Minutes and seconds must be less than 60.',
  latitudeOutOfRange: 'Latitude cannot be more than 90°.',
  longitudeOutOfRange: 'Longitude cannot be more than 180°.',
  invalidZone: 'The grid zone must be from 1 to 60.',
  invalidBand: 'The letter after the zone must be from C to X, and not I or O.',
  missingBand: 'Add the band letter after the zone, as in 30U.',
  missingZone:
    'Ask for the zone and letters before the digits, as in 30U XC. National grids and polar grids cannot be read.',
  invalidMgrsDigits:
    'MGRS needs 4, 6, 8 or 10 digits, half for the easting and half for the northing.',
  invalidMgrsSquare:
    'That square is not in this grid zone. Check the zone and all three letters.',
  invalidUtmDigits: 'UTM needs a 6-digit easting, then a 7-digit northing.',
  outsideGridZone:
    'That easting and northing are not in this zone and band. Check each of them.',
  ambiguousBandS:
    'The S could mean band S, which is north of the equator, or south. Add "northern" or "southern" at the end.',
  invalidPlusCode:
    'A Plus Code looks like 9C3XGV2G+75 and uses only 2 to 9 and C F G H J M P Q R V W X.',
  missingReference:
    'A short Plus Code needs your own position. Wait for GPS, or ask for the full code.',
  placeName:
    'Place names cannot be looked up offline. Ask for the full Plus Code or the coordinates.',
  invalidGeoUri: 'This link does not hold a latitude and longitude.',
  unsupportedDatum: 'This position is not on the WGS 84 datum.',
};

export type ParseFailureReason = keyof typeof USER_MESSAGES;

export class CoordinateParseError extends Error {
  override readonly name = 'CoordinateParseError';
  /** The cause and its remedy, in the user's words. */
  readonly userMessage: string;

  constructor(readonly reason: ParseFailureReason) {
    super(`text is not a coordinate (${reason}): ${USER_MESSAGES[reason]}`);
    this.userMessage = USER_MESSAGES[reason];
  }
}
