document
  .querySelector('iframe')
  ?.setAttribute('src', `phone.html${location.search}`);
