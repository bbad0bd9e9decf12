import * as serverLimits from '../../../../server/src/modules/files/limits';
import {
  MAX_PHOTO_EDGE,
  MAX_UPLOAD_MEGABYTES,
  MAX_VIDEO_MINUTES,
} from '../../../constants/uploadLimits';

it.each(Object.entries(serverLimits.UPLOAD_RULES))(
  "applies the server's size limit to a %s",
  (purpose, rules) => {
    expect(MAX_UPLOAD_MEGABYTES[purpose]).toBe(rules.maxMegabytes);
  },
);

it("applies the server's video duration limit", () => {
  expect(MAX_VIDEO_MINUTES * 60).toBe(serverLimits.MAX_VIDEO_SECONDS);
});

it("resizes a photo to the server's long edge", () => {
  expect(MAX_PHOTO_EDGE).toBe(serverLimits.PHOTO_EDGE);
});
