import { buffer } from 'node:stream/consumers';
import { openImage, shrink } from './shrink';

// A process of its own: a picture comes in, and its JPEG goes out. A damaged one makes it exit with 1.
process.stdout.write(await shrink(await openImage(await buffer(process.stdin))));
