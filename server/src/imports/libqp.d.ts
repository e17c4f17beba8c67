declare module 'libqp' {
  const quotedPrintable: { decode: (text: string) => Buffer };
  export default quotedPrintable;
}
