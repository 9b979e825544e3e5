/** An XMLHttpRequest that `serve({method, url, body})` answers with a Response, or fails. */
export const fakeRequestFor = serve =>
  class FakeRequest {
    open(method, url) {
      this.asked = {method, url};
    }

    setRequestHeader() {}

    async send(body) {
      const timer = setTimeout(this.ontimeout, this.timeout);
      try {
        const answer = await serve({...this.asked, body});
        this.status = answer.status;
        this.response = await (this.responseType === 'text' ? answer.text() : answer.arrayBuffer());
        this.onload();
      } catch {
        this.onerror();
      } finally {
        clearTimeout(timer);
      }
    }
  };
