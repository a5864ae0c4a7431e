import sharp from 'sharp';

// No image is converted twice, so the operation cache would only keep decoded pixels in memory.
sharp.cache(false);

export { sharp };
