<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* The phones' splash screen, which the app removes once it has drawn. */
            #splash {
                position: fixed;
                inset: 0;
                display: grid;
                place-content: center;
                justify-items: center;
                gap: 16px;
                padding: 16px;
                background: #08304f;
                color: #faf4e8;
                font-family: system-ui, sans-serif;
                text-align: center;
            }
            #splash::after {
                content: "A Bordo";
                font-size: 32px;
                font-weight: 600;
            }
            #emblem svg {
                width: 160px;
                height: 160px;
            }
            @media (prefers-reduced-motion: no-preference) {
                #emblem {
                    animation: rock 1.4s ease-in-out infinite alternate;
                }
            }
            @keyframes rock {
                from {
                    transform: rotate(-4deg);
                }
                to {
                    transform: rotate(4deg);
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <div id="splash">
            <div id="emblem" aria-hidden="true"><!-- emblem --></div>
            <noscript>Ative o JavaScript para usar o app. Turn on JavaScript to use the app.</noscript>
        </div>
    </body>
</html>
