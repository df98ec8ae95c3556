declare module 'ggencoder' {
  interface AisPositionFields {
    mmsi: string;
    lat: number;
    lon: number;
    sog: number;
    cog: number;
    hdg: number;
  }

  const ggencoder: {
    /** The fields are only set when `valid` is true. */
    AisDecode: new (sentence: string) => AisPositionFields & { valid: boolean };
    AisEncode: new (message: AisPositionFields & { aistype: number }) => { nmea: string };
  };
  export default ggencoder;
}
