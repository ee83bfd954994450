export async function hasCamera(): Promise<boolean> {
  return (await navigator.mediaDevices.enumerateDevices()).some((device) => device.kind === 'videoinput');
}
