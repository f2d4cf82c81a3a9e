// Metro compiles global.css. Under Jest, class names simply have no effect.
