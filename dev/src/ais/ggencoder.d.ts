declare module 'ggencoder' {
  interface PositionMessage {
    aistype: number;
    mmsi: string;
    lat: number;
    lon: number;
    sog: number;
    cog: number;
    hdg: number;
  }

  const ggencoder: { AisEncode: new (message: PositionMessage) => { nmea: string } };
  export default ggencoder;
}
