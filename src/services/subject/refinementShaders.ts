/**
 * Near the edge of a coarse mask, estimates the subject's or the background's color from the pixels that
 * are clearly on that side. Alpha is the reliability, which is low where the two sides are alike or
 * textured. Lengths are in mask cells.
 */
export const SIDE_COLOR_SHADER = `
uniform shader blockMeans;
uniform shader photo;
uniform float isSubject;

const float MIN_RADIUS = 3.0;
const float MAX_RADIUS = 8.0;
const int SAMPLE_COUNT = 16;
const float NOISE_VARIANCE = 0.005;
const float GOLDEN_ANGLE = 2.39996;

vec4 main(vec2 position) {
  // The sums of the colors, and in alpha the sum of their squared lengths.
  vec4 subject = vec4(0.0);
  vec4 background = vec4(0.0);
  vec2 weights = vec2(0.001);
  for (int index = 0; index < SAMPLE_COUNT; index++) {
    float angle = float(index) * GOLDEN_ANGLE;
    float radius = mix(MIN_RADIUS, MAX_RADIUS, float(index) / float(SAMPLE_COUNT));
    vec2 samplePosition = position + radius * vec2(cos(angle), sin(angle));
    vec3 sampleColor = photo.eval(samplePosition).rgb;
    float mean = blockMeans.eval(samplePosition).a;
    vec2 sides = smoothstep(0.88, 0.96, vec2(mean, 1.0 - mean));
    vec4 moments = vec4(sampleColor, dot(sampleColor, sampleColor));
    subject += sides.x * moments;
    background += sides.y * moments;
    weights += sides;
  }
  subject /= weights.x;
  background /= weights.y;
  float contrast = distance(subject.rgb, background.rgb);
  float variance = subject.a - dot(subject.rgb, subject.rgb) + background.a - dot(background.rgb, background.rgb);

  float edgeWeight = smoothstep(0.04, 0.12, 0.5 - abs(blockMeans.eval(position).a - 0.5));
  float support = smoothstep(0.5, 1.5, min(weights.x, weights.y));
  float separation = smoothstep(1.5, 3.5, contrast / sqrt(max(variance, 0.0) + NOISE_VARIANCE));
  return vec4(mix(background.rgb, subject.rgb, isSubject), 1.0) * edgeWeight * support * separation;
}`;

/**
 * Takes alpha from where the pixel's color lies between the two results of `SIDE_COLOR_SHADER`. Where
 * those are unreliable, or the pixel is no blend of them, the mask decides.
 */
export const REFINEMENT_SHADER = `
uniform shader mask;
uniform shader photo;
uniform shader subjectColors;
uniform shader backgroundColors;
uniform vec2 confidenceRange;

vec4 main(vec2 position) {
  vec4 subject = unpremul(subjectColors.eval(position));
  vec3 background = unpremul(backgroundColors.eval(position)).rgb;
  vec3 color = photo.eval(position).rgb;
  vec3 axis = subject.rgb - background;
  float contrast = max(length(axis), 0.001);
  float fraction = saturate(dot(color - background, axis) / (contrast * contrast));
  float fit = 1.0 - smoothstep(0.22, 0.36, distance(color, background + fraction * axis) / contrast);

  float maskAlpha = smoothstep(confidenceRange.x, confidenceRange.y, mask.eval(position).a);
  return vec4(0.0, 0.0, 0.0, mix(maskAlpha, smoothstep(0.3, 0.85, fraction), subject.a * fit));
}`;
