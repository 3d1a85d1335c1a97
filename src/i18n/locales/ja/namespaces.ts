import collage from './collage.json';
import common from './common.json';
import compress from './compress.json';
import convert from './convert.json';
import create from './create.json';
import effects from './effects.json';
import gif from './gif.json';
import library from './library.json';
import metadata from './metadata.json';
import settings from './settings.json';
import smart from './smart.json';
import tools from './tools.json';
import transform from './transform.json';
import video from './video.json';

export const namespaces = {
  collage,
  common,
  compress,
  convert,
  create,
  effects,
  gif,
  library,
  metadata,
  settings,
  smart,
  tools,
  transform,
  video,
};
