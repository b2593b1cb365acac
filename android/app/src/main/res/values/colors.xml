<resources>
    <color name="brand_navy">#10305F</color>
    <color name="primary">#17498F</color>
</resources>
