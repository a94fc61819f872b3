export interface BundledGif {
  label: string;
  /** A source for expo-image, and the argument of `Asset.fromModule`. */
  asset: number;
}

export const BUNDLED_GIF_SIZE = { width: 480, height: 360 };

/** server/scripts/artwork/build_gifs.py generates the files. */
export const BUNDLED_GIFS: BundledGif[] = [
  { label: 'Happy birthday', asset: require('../../../assets/gifs/birthday.gif') },
  { label: 'Thank you', asset: require('../../../assets/gifs/thanks.gif') },
  { label: 'Love you', asset: require('../../../assets/gifs/love.gif') },
  { label: 'Cheers', asset: require('../../../assets/gifs/cheers.gif') },
  { label: 'Surprise', asset: require('../../../assets/gifs/surprise.gif') },
  { label: 'Miss you', asset: require('../../../assets/gifs/miss-you.gif') },
  { label: 'You’re a star', asset: require('../../../assets/gifs/star.gif') },
  { label: 'Hooray', asset: require('../../../assets/gifs/hooray.gif') },
  { label: 'Hello, sunshine', asset: require('../../../assets/gifs/sunshine.gif') },
  { label: 'Dig in', asset: require('../../../assets/gifs/pizza.gif') },
  { label: 'Treat yourself', asset: require('../../../assets/gifs/treat.gif') },
  { label: 'Happy holidays', asset: require('../../../assets/gifs/holidays.gif') },
];
