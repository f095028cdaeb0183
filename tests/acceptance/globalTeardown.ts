declare const stopTestServer: () => void;

export default function stopServer() {
  stopTestServer();
}
