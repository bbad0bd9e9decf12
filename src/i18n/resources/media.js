export const media = {
  en: {
    source: {
      camera: 'Take a photo',
      library: 'Choose from library',
      libraryWithVideo: 'Photos, or video up to {{maxMinutes}} minutes',
      files: 'Choose a file',
    },
    denied: {
      camera: {
        title: 'Camera access is off',
        message:
          'Handline needs the camera to photograph a card or your crew. Turn it on in Settings, then try again.',
      },
      library: {
        title: 'Photo access is off',
        message:
          'Handline needs your photos and files to upload the ones you choose. Turn it on in Settings, then try again.',
      },
      openSettings: 'Open Settings',
      notNow: 'Not now',
    },
    upload: {
      waiting: 'Waiting',
      preparing: 'Getting it ready',
      uploading: 'Uploading · {{percent}}%',
      cancel: 'Cancel upload',
      dismiss: 'Dismiss',
    },
    downloading: 'Downloading…',
    document: {
      add: 'Add a photo or PDF',
      limits: 'PDF, JPEG or PNG, up to {{maxMegabytes}} MB',
      attached: 'Attached',
      remove: 'Remove file',
    },
    photo: { add: 'Add photo', change: 'Change photo', remove: 'Remove photo' },
    logo: { add: 'Add logo', change: 'Change logo', remove: 'Remove logo' },
    attachments: {
      add: 'Add photos or video',
      addMore: 'Add more photos',
      limits: 'Up to {{maxPhotoCount}} photos, or one video',
      someLeftOut: 'Some were left out. Add up to {{maxPhotoCount}} photos, or one video.',
    },
    item: { photo: 'Photo {{number}} of {{total}}', video: 'Video {{number}} of {{total}}' },
    removeItem: { photo: 'Remove photo {{number}}', video: 'Remove video {{number}}' },
    viewer: {
      title: { photo: 'Photo', video: 'Video' },
      previous: 'Previous',
      next: 'Next',
      failed: {
        photo: "This photo didn't load. Check your signal and try again.",
        video: "This video didn't play. Check your signal and try again.",
      },
    },
    errors: {
      file_too_large: 'That file is too large. The limit is {{maxMegabytes}} MB.',
      image_too_large: 'That image is too large. The limit is {{maxMegapixels}} megapixels.',
      video_too_long: 'That video is too long. Trim it to {{maxMinutes}} minutes or less.',
      unsupported_document_type: "That kind of file won't work. Use a PDF, JPEG or PNG.",
      unsupported_photo_type: "That kind of file won't work. Use a JPEG, PNG or WebP photo.",
      unsupported_video_type: "That kind of file won't work. Use an MP4 or MOV video.",
      file_unreadable: "That file is damaged or can't be read. Choose another one.",
      file_empty: 'That file is empty. Choose another one.',
      file_missing: 'That upload expired. Remove the file and add it again.',
      file_already_attached: 'That upload is already in use. Remove the file and add it again.',
      storage_quota_exceeded:
        "You've used your {{maxGigabytes}} GB of storage. Delete some videos or files first.",
      range_not_satisfiable: "That part of the file couldn't be loaded.",
      picker_failed:
        "That couldn't be opened. If it's in the cloud, save it to your phone and try again.",
    },
  },
  es: {
    source: {
      camera: 'Tomar una foto',
      library: 'Elegir de la galería',
      libraryWithVideo: 'Fotos, o video de hasta {{maxMinutes}} minutos',
      files: 'Elegir un archivo',
    },
    denied: {
      camera: {
        title: 'La cámara está desactivada',
        message:
          'Handline necesita la cámara para fotografiar una tarjeta o a tu cuadrilla. Actívala en Ajustes y vuelve a intentarlo.',
      },
      library: {
        title: 'El acceso a fotos está desactivado',
        message:
          'Handline necesita tus fotos y archivos para subir los que elijas. Activa el acceso en Ajustes y vuelve a intentarlo.',
      },
      openSettings: 'Abrir Ajustes',
      notNow: 'Ahora no',
    },
    upload: {
      waiting: 'En espera',
      preparing: 'Preparando',
      uploading: 'Subiendo · {{percent}}%',
      cancel: 'Cancelar la subida',
      dismiss: 'Descartar',
    },
    downloading: 'Descargando…',
    document: {
      add: 'Agregar foto o PDF',
      limits: 'PDF, JPEG o PNG, hasta {{maxMegabytes}} MB',
      attached: 'Adjunto',
      remove: 'Quitar archivo',
    },
    photo: { add: 'Agregar foto', change: 'Cambiar foto', remove: 'Quitar foto' },
    logo: { add: 'Agregar logo', change: 'Cambiar logo', remove: 'Quitar logo' },
    attachments: {
      add: 'Agregar fotos o video',
      addMore: 'Agregar más fotos',
      limits: 'Hasta {{maxPhotoCount}} fotos, o un video',
      someLeftOut: 'Algunos quedaron fuera. Agrega hasta {{maxPhotoCount}} fotos, o un video.',
    },
    item: { photo: 'Foto {{number}} de {{total}}', video: 'Video {{number}} de {{total}}' },
    removeItem: { photo: 'Quitar foto {{number}}', video: 'Quitar video {{number}}' },
    viewer: {
      title: { photo: 'Foto', video: 'Video' },
      previous: 'Anterior',
      next: 'Siguiente',
      failed: {
        photo: 'Esta foto no cargó. Revisa tu señal y vuelve a intentarlo.',
        video: 'Este video no se reprodujo. Revisa tu señal y vuelve a intentarlo.',
      },
    },
    errors: {
      file_too_large: 'Ese archivo es demasiado grande. El límite es de {{maxMegabytes}} MB.',
      image_too_large:
        'Esa imagen es demasiado grande. El límite es de {{maxMegapixels}} megapíxeles.',
      video_too_long: 'Ese video es demasiado largo. Recórtalo a {{maxMinutes}} minutos o menos.',
      unsupported_document_type: 'Ese tipo de archivo no sirve. Usa un PDF, JPEG o PNG.',
      unsupported_photo_type: 'Ese tipo de archivo no sirve. Usa una foto JPEG, PNG o WebP.',
      unsupported_video_type: 'Ese tipo de archivo no sirve. Usa un video MP4 o MOV.',
      file_unreadable: 'Ese archivo está dañado o no se puede leer. Elige otro.',
      file_empty: 'Ese archivo está vacío. Elige otro.',
      file_missing: 'Esa subida venció. Quita el archivo y agrégalo de nuevo.',
      file_already_attached: 'Esa subida ya está en uso. Quita el archivo y agrégalo de nuevo.',
      storage_quota_exceeded:
        'Ya usaste tus {{maxGigabytes}} GB de espacio. Elimina primero algunos videos o archivos.',
      range_not_satisfiable: 'No se pudo cargar esa parte del archivo.',
      picker_failed:
        'No se pudo abrir. Si está en la nube, guárdalo en tu teléfono y vuelve a intentarlo.',
    },
  },
};
