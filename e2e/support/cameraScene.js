/** Replaces Chromium's test pattern with a landscape. `colors` are sky, horizon, mountains and hill. */
export const showSceneToCamera = ({page}, colors) =>
  page.evaluate(([sky, horizon, mountains, hill]) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 400,
      height: 800,
    });
    const context = canvas.getContext('2d');
    const gradient = context.createLinearGradient(0, 0, 0, 520);
    gradient.addColorStop(0, sky);
    gradient.addColorStop(1, horizon);
    const shapes = [
      [gradient, 'M0 0H400V800H0Z'],
      ['#FFFFFFB0', 'M230 280a60 60 0 1 0 0-1Z'],
      [mountains, 'M0 430L90 490L230 370L400 540V800H0Z'],
      [hill, 'M0 580Q160 590 400 700V800H0Z'],
    ];
    setInterval(() => {
      for (const [fill, path] of shapes) {
        context.fillStyle = fill;
        context.fill(new Path2D(path));
      }
    }, 200);
    const {mediaDevices} = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints =>
      constraints.video ? canvas.captureStream() : getUserMedia(constraints);
  }, colors);
