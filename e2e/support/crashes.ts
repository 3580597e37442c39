/** Makes the Step player throw while it renders. */
export function failStepPlayerRender(page) {
  return page.evaluate(() => {
    window.phone.services.adapters.KeepAwake = () => {
      throw new Error('injected render error');
    };
  });
}
